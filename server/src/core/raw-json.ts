/**
 * An answer that the database has already written as JSON. Parsing a page only to write it again takes a third of
 * the request, so it is sent as it is. No schema trims it, which is why it fits only a route with exactly its type.
 */
export class RawJson<in out Answer> {
  constructor(readonly bytes: Buffer) {}

  read(): Answer {
    return JSON.parse(this.bytes.toString()) as Answer;
  }
}

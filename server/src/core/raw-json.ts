/**
 * An answer that is already JSON, and is sent without being parsed. That saves a third of a list request. No response
 * schema removes fields from it, so a route may return it only if the route's answer has exactly this type.
 */
export class RawJson<in out Answer> {
  constructor(readonly bytes: Buffer) {}

  read(): Answer {
    return JSON.parse(this.bytes.toString()) as Answer;
  }
}

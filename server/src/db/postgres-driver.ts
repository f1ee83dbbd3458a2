import type { CompiledQuery, DatabaseConnection, Driver, QueryResult } from 'kysely';
import pg from 'pg';

/** Of statement text, for each connection. PostgreSQL keeps about a hundred times as many bytes of plans. */
const MOST_PREPARED_CHARACTERS = 400_000;

type Statement = Pick<CompiledQuery, 'sql' | 'parameters'> & { unanswered?: true };

/** Marks a statement whose result is not needed, so that in a transaction it travels with the next one. */
export function withoutAnswer<Query extends Statement>(query: Query): Query {
  return Object.assign(query, { unanswered: true });
}

const ignore = (): void => {};

/** One pipelined connection. A round trip costs more than most statements, so those that can share one do. */
class Session implements DatabaseConnection {
  /** Set when a transaction could not be ended, after which the connection is not used again. */
  broken = false;
  private inTransaction = false;
  private corked = false;
  private preparedCharacters = 0;
  private readonly unanswered: Promise<unknown>[] = [];
  private readonly names = new Map<string, string>();

  constructor(readonly client: pg.PoolClient) {}

  private send({ sql: text, parameters }: Statement): Promise<pg.QueryResult> {
    const { client, names } = this;
    if (!this.corked) {
      const { stream } = client.connection;
      this.corked = true;
      stream.cork();
      process.nextTick(() => {
        this.corked = false;
        stream.uncork();
      });
    }
    // A named statement is parsed once per connection, and planned once where that is safe.
    const repeats = parameters.length > 0 || /^\s*(select|with)\b/.test(text);
    if (repeats && !names.has(text) && this.preparedCharacters < MOST_PREPARED_CHARACTERS) {
      names.set(text, `s${names.size}`);
      this.preparedCharacters += text.length;
    }
    return new Promise((resolve, reject) => {
      // Given an object of options, pg would copy it, which costs more than the rest of this.
      const query = new pg.Query(text, parameters as unknown[], (error, result) =>
        error ? reject(error) : resolve(result),
      );
      client.query(Object.assign(query, { name: names.get(text) }));
    });
  }

  private async run(statement: Statement): Promise<pg.QueryResult | undefined> {
    const answer = this.send(statement);
    answer.catch(ignore);
    this.unanswered.push(answer);
    if (statement.unanswered && this.inTransaction) return undefined;
    // In order, since the first failure is the cause of all that follow it.
    for (const earlier of this.unanswered.splice(0)) await earlier;
    return answer;
  }

  async executeQuery<Row>(query: CompiledQuery): Promise<QueryResult<Row>> {
    const answer = await this.run(query);
    return { rows: answer?.rows ?? [], numAffectedRows: BigInt(answer?.rowCount ?? 0) };
  }

  streamQuery(): never {
    throw new Error('Results cannot be streamed over a pipelined connection');
  }

  async begin(): Promise<void> {
    this.inTransaction = true;
    await this.run({ sql: 'begin', parameters: [], unanswered: true });
  }

  async commit(): Promise<void> {
    const answer = await this.run({ sql: 'commit', parameters: [] });
    if (answer?.command !== 'COMMIT') throw new Error('The transaction had failed, and was rolled back');
    this.inTransaction = false;
  }

  async rollBack(): Promise<void> {
    this.unanswered.length = 0;
    this.inTransaction = false;
    await this.send({ sql: 'rollback', parameters: [] }).catch(() => (this.broken = true));
  }
}

/** Kysely's own driver waits for each statement before it sends the next. */
export function pipeliningDriver(pool: pg.Pool): Driver {
  const sessions = new WeakMap<pg.PoolClient, Session>();
  return {
    init: async () => {},
    async acquireConnection() {
      const client = await pool.connect();
      const session = sessions.get(client) ?? new Session(client);
      sessions.set(client, session);
      return session;
    },
    beginTransaction: (session: Session) => session.begin(),
    commitTransaction: (session: Session) => session.commit(),
    rollbackTransaction: (session: Session) => session.rollBack(),
    releaseConnection: async ({ client, broken }: Session) => client.release(broken),
    destroy: () => pool.end(),
  };
}

import { LEVELS, type Level } from '@coach/core/grid';
import {
  generateActivationCode,
  insertActivationCodes,
  listActivationCodes,
  type ActivationCodeTerms,
} from '@coach/server/accounts/activation-codes';
import { buildApp, type AppOptions } from '@coach/server/app';
import {
  modelConfigSchema,
  parseConfig,
  serverConfigSchema,
  type Environment,
} from '@coach/server/config';
import { publishPack } from '@coach/server/content/packs';
import { closeDatabase, openDatabase, type Database } from '@coach/server/database/connection';
import { createModelExaminer } from '@coach/server/grading/model-examiner';
import { migrateDatabase } from '@coach/server/migrate';
import { startMailSink, type MailSink, type ReceivedMail } from './mail-sink';
import { createDatabase } from './postgres';
import { standInExaminer } from './stand-in/examiner';

const ACTIVATION_CODES: Record<Level, string> = {
  L2: 'DEVLEVEL2',
  L3: 'DEVLEVEL3',
  DIP: 'DEVDIPLOMA',
};
const DEFAULT_TERMS: ActivationCodeTerms = {
  level: 'L3',
  schoolLabel: 'Development Wine School',
  maxUses: 100_000,
  expiresAt: '2999-12-31',
};

export interface DevServerOptions extends Pick<AppOptions, 'logStream'> {
  /** Created if it does not exist, then migrated. */
  databaseUrl: string;
  /** The default, 0, takes any free port. */
  port?: number;
  /** The browser app's origin, or several separated by commas. */
  appOrigin?: string;
  /** Settings as in .env.example. With `MODEL_BASE_URL`, that model replaces the stand-in. */
  settings?: Environment;
  /** The default prints each message. */
  onMail?: (mail: ReceivedMail) => void;
}

export interface DevServer extends Pick<MailSink, 'receivedMail' | 'waitForMail'> {
  url: string;
  activationCodes: Record<Level, string>;
  /** What marks students' work, as the app shows it. */
  sourceLabel: string;
  createActivationCode: (terms?: Partial<ActivationCodeTerms>) => Promise<string>;
  publishPack: (pack: unknown) => Promise<number>;
  /** Stops the servers, and leaves the database in place. */
  close: () => Promise<void>;
}

function printMail({ to, subject, text }: ReceivedMail): void {
  console.log(`\nMail to ${to}: ${subject}\n\n${text}`);
}

async function seedActivationCodes(database: Database): Promise<void> {
  const existingCodes = (await listActivationCodes(database)).map(({ code }) => code);
  for (const level of LEVELS) {
    const code = ACTIVATION_CODES[level];
    if (existingCodes.includes(code)) continue;
    await insertActivationCodes(database, [code], { ...DEFAULT_TERMS, level });
  }
}

/** Starts the real server with a local SMTP sink and, unless a model is set, the stand-in examiner. */
export async function startDevServer(options: DevServerOptions): Promise<DevServer> {
  const {
    databaseUrl,
    port = 0,
    appOrigin,
    settings = {},
    onMail = printMail,
    logStream,
  } = options;
  const cleanups: (() => Promise<unknown>)[] = [];
  async function close() {
    for (const cleanup of cleanups.splice(0).reverse()) await cleanup();
  }

  try {
    const mailSink = await startMailSink(onMail);
    cleanups.push(mailSink.close);

    const config = parseConfig(serverConfigSchema, {
      ...settings,
      DATABASE_URL: databaseUrl,
      PORT: String(port),
      CORS_ORIGINS: [appOrigin, settings.CORS_ORIGINS].join(','),
      SECRET_KEY: settings.SECRET_KEY || 'a-secret-key-for-development-only',
      PUBLIC_URL: settings.PUBLIC_URL || 'http://127.0.0.1',
      SMTP_URL: mailSink.smtpUrl,
      MAIL_FROM: 'Wine Tasting Exam Coach <coach@example.com>',
      LOG_LEVEL: settings.LOG_LEVEL || 'warn',
    });
    const examiner = settings.MODEL_BASE_URL
      ? createModelExaminer(parseConfig(modelConfigSchema, settings))
      : standInExaminer;

    await createDatabase(databaseUrl);
    await migrateDatabase(databaseUrl);
    const database = openDatabase({ ...config, DATABASE_POOL_SIZE: 1 });
    cleanups.push(() => closeDatabase(database));
    await seedActivationCodes(database);

    const app = await buildApp({ config, examiner, logStream });
    cleanups.push(() => {
      // A browser's open connections must not delay Ctrl-C or the end of a test.
      app.server.closeAllConnections();
      return app.close();
    });
    const url = await app.listen({ host: config.HOST, port: config.PORT });
    // Mailed links need the port, which is known only now.
    if (!settings.PUBLIC_URL) config.PUBLIC_URL = url;

    return {
      url,
      activationCodes: ACTIVATION_CODES,
      sourceLabel: examiner.source.sourceLabel,
      receivedMail: mailSink.receivedMail,
      waitForMail: mailSink.waitForMail,
      async createActivationCode(terms) {
        const code = generateActivationCode();
        await insertActivationCodes(database, [code], { ...DEFAULT_TERMS, ...terms });
        return code;
      },
      publishPack: (pack) => publishPack(database, pack),
      close,
    };
  } catch (error) {
    await close();
    throw error;
  }
}

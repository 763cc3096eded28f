import { number, object, string, ValidationError } from 'yup';
import { operatorVariables, toOperatorSettings, type OperatorSettings } from './operatorSettings';

export interface Settings {
  databaseUrl: string;
  databasePoolSize: number;
  host: string;
  port: number;
  /** The origin of the API, without a trailing slash. */
  publicUrl: string;
  /** The origin of the web app, used in links. It equals `publicUrl` unless the app is hosted apart. */
  appUrl: string;
  secretKey: string;
  smtpUrl: string;
  mailFrom: string;
  /** Receives activation requests. */
  supportEmail: string;
  trustedProxyCount: number;
  logLevel: string;
  sentryDsn: string | undefined;
  operators: OperatorSettings;
}

const ORIGIN_PATTERN = /^https?:\/\/[^/\s]+\/?$/;
const ORIGIN_MESSAGE = '${path} must be an origin such as https://school.example.com';

const environmentSchema = object({
  DATABASE_URL: string()
    .required(
      '${path} is required: the address of PostgreSQL, such as postgres://user:password@host/database',
    )
    .matches(/^postgres(ql)?:\/\//, '${path} must start with postgres://'),
  DATABASE_POOL_SIZE: number().integer().min(2).default(10),
  HOST: string().default('0.0.0.0'),
  PORT: number().integer().min(0).max(65535).default(3000),
  PUBLIC_URL: string()
    .required('${path} is required: the address at which users reach this server')
    .matches(ORIGIN_PATTERN, ORIGIN_MESSAGE),
  APP_URL: string().matches(ORIGIN_PATTERN, ORIGIN_MESSAGE),
  SECRET_KEY: string()
    .required('${path} is required: generate one with "openssl rand -base64 32"')
    .min(32, '${path} must have at least ${min} characters'),
  SMTP_URL: string()
    .required('${path} is required: the mail server, such as smtps://user:password@host')
    .matches(/^smtps?:\/\//, '${path} must start with smtp:// or smtps://'),
  MAIL_FROM: string().required('${path} is required: the sender address of outgoing mail'),
  SUPPORT_EMAIL: string()
    .required('${path} is required: the address that receives activation requests')
    .email(),
  TRUSTED_PROXY_COUNT: number().integer().min(0).default(0),
  LOG_LEVEL: string().oneOf(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  SENTRY_DSN: string().matches(/^https?:\/\/\w+@[^/\s]+\/\S+$/, '${path} must be a Sentry DSN'),
}).concat(operatorVariables);

export function readSettings(environment: Record<string, string | undefined>): Settings {
  const nonEmptyVariables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  try {
    const variables = environmentSchema.validateSync(nonEmptyVariables, {
      abortEarly: false,
      stripUnknown: true,
    });
    return {
      databaseUrl: variables.DATABASE_URL,
      databasePoolSize: variables.DATABASE_POOL_SIZE,
      host: variables.HOST,
      port: variables.PORT,
      publicUrl: new URL(variables.PUBLIC_URL).origin,
      appUrl: new URL(variables.APP_URL ?? variables.PUBLIC_URL).origin,
      secretKey: variables.SECRET_KEY,
      smtpUrl: variables.SMTP_URL,
      mailFrom: variables.MAIL_FROM,
      supportEmail: variables.SUPPORT_EMAIL,
      trustedProxyCount: variables.TRUSTED_PROXY_COUNT,
      logLevel: variables.LOG_LEVEL,
      sentryDsn: variables.SENTRY_DSN,
      operators: toOperatorSettings(variables),
    };
  } catch (error) {
    throw error instanceof ValidationError ? new Error(error.errors.join('\n')) : error;
  }
}

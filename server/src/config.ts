import { number, object, string } from 'yup';

const environmentSchema = object({
  DATABASE_URL: string()
    .required('DATABASE_URL must be set to the address of a PostgreSQL database')
    .matches(/^postgres(ql)?:\/\//, 'DATABASE_URL must start with postgres://'),
  HOST: string().default('127.0.0.1'),
  PORT: number()
    .typeError('PORT must be a number, received "${originalValue}"')
    .integer()
    .min(0)
    .max(65_535)
    .default(8080),
  LOG_LEVEL: string().oneOf(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export type Config = ReturnType<typeof readConfig>;

/** Throws an error that names the first invalid variable. */
export function readConfig(environment: Record<string, string | undefined>) {
  const { DATABASE_URL, HOST, PORT, LOG_LEVEL } = environmentSchema.validateSync(environment);
  return { databaseUrl: DATABASE_URL, host: HOST, port: PORT, logLevel: LOG_LEVEL };
}

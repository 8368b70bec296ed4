// Expo types every undeclared variable as `any`.
declare namespace NodeJS {
  interface ProcessEnv {
    CHROMIUM_PATH?: string;
    DATABASE_URL?: string;
    E2E_APP_URL?: string;
    PATH?: string;
  }
}

/** Enough to start the production server or an operator's command. Nothing is sent to these. */
export const PRODUCTION_SETTINGS = {
  PUBLIC_URL: 'https://billing.example',
  SECRET_KEY: 'only-for-development-Qm7Kp2Vx9Ld4Zs8Rw3Tj6Hy',
  SMTP_URL: 'smtp://127.0.0.1:2525',
  MAIL_FROM: 'mail@billing.example',
};

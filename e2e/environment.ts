import { getPorts } from '../dev/addresses';

export const ports = getPorts(Number(process.env.E2E_API_PORT ?? 8100));
export const API_URL = `http://localhost:${ports.api}`;
export const PREVIEW_URL = `http://localhost:${ports.preview}`;
export const MAIL_INBOX_URL = `http://127.0.0.1:${ports.mailInbox}`;

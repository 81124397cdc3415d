export const WEB_FOLDER = process.env.RIBBONBOOK_DIST ?? 'dist';

export const PREVIEW_PORT = Number(process.env.PORT ?? 4173);

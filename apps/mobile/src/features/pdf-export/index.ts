export const ExportPdfButton = (_props: { threadId: string }) => null;

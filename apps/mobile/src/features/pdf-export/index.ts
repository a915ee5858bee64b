export { ExportPdfButton } from './export-pdf-button';

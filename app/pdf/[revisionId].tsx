export { PdfScreen as default } from "@/components/reports/preview/pdf-screen";

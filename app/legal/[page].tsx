export { LegalScreen as default } from "@/components/settings/legal-screen";

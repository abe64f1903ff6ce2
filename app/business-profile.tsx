export { BusinessProfileScreen as default } from "@/components/reports/business-profile-screen";

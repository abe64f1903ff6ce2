export { CleanupScreen as default } from "@/components/cleanup/cleanup-screen";

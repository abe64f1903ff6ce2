export { PaywallScreen as default } from "@/components/tiers/paywall-screen";

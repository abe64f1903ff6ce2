export { VaultScreen as default } from "@/components/vault/vault-screen";

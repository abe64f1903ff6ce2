export { FoldersScreen as default } from "@/components/folders/folders-screen";

export { FolderScreen as default } from "@/components/folders/folder-screen";

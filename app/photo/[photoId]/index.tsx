export { PhotoScreen as default } from "@/components/photos/photo-screen";

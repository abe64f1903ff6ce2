export { EditPhotoScreen as default } from "@/components/photos/edit-photo-screen";

export { CameraScreen as default } from "@/components/sessions/camera-screen";

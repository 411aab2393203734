export { BoardRedirect as default } from "@/navigation/BoardRedirect";

export * from "./colours";
export * from "./layout";
export * from "./motion";
export * from "./surfaces";
export * from "./typography";

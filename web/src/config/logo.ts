export { default as logoUrl } from "../../../app/src/assets/brand/logo.png";

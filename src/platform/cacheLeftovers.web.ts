export { clearSharedCopies as clearCacheLeftovers } from "./sharing.web";

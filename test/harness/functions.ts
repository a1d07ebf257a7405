import { createStandInServices } from "@/dev/serverServices";
import { createStoreNotificationFunctions } from "@/dev/subscriptions/storeNotificationFunctions";
import { createFunctions } from "@/functions/createFunctions";
import { createReleaseServices } from "@/functions/releaseServices";

// Every function is served twice: with stand-ins, and as `release-<name>` with the release
// clients. Neither has the public video sites, because tests only talk to loopback.
export = {
  ...createFunctions(createStandInServices()),
  ...createStoreNotificationFunctions(),
  release: createFunctions({ ...createReleaseServices(), videoSites: [] }),
};

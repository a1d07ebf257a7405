import { createFunctions } from "@/functions/createFunctions";

import { createDevServices } from "./serverServices";
import { createStoreNotificationFunctions } from "./subscriptions/storeNotificationFunctions";

export = { ...createFunctions(createDevServices()), ...createStoreNotificationFunctions() };

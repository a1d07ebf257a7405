import { createFunctions } from "./createFunctions";
import { createReleaseServices } from "./releaseServices";

export = createFunctions(createReleaseServices());

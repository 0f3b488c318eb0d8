import { registerRootComponent } from "expo";

import { App } from "./App";
import { holdSplash } from "./src/platform/splash";

holdSplash();
registerRootComponent(App);

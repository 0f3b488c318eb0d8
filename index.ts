import { registerRootComponent } from "expo";

import { App } from "./App";
import { beginStartup } from "./src/hooks/useStartup";
import { holdSplash } from "./src/platform/splash";

holdSplash();
beginStartup();
registerRootComponent(App);

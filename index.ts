import AsyncStorage from "@react-native-async-storage/async-storage";
import { registerRootComponent } from "expo";
import { createElement } from "react";

import { App } from "./src/App";

registerRootComponent(() => createElement(App, { storage: AsyncStorage }));

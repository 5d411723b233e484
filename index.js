// The system can start the app with no screen, so whatever it may call is registered here.
import "./launch";
import { registerBackgroundRefresh } from "./actions/backgroundRefresh";
import { registerWatch } from "./actions/watchEntry";
import { registerWidgets } from "./actions/widgetEntry";

registerWidgets();
registerWatch();
registerBackgroundRefresh();

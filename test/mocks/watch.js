// The watch library is not linked until a test calls pairWatch, in test/watch/.
import { unpairWatch } from "../watch/nativeLink";

beforeEach(unpairWatch);

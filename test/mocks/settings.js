// Stands in for the libraries behind backup files. See test/files.js for steering them.
import { resetFiles } from "../files";

jest.mock("expo-file-system", () => require("../files").fileSystem);
jest.mock("expo-document-picker", () => require("../files").documentPicker);
jest.mock("expo-sharing", () => require("../files").sharing);

beforeEach(resetFiles);

import { File, Paths } from "expo-file-system";
import { Image } from "expo-image";
import { UnreachableError } from "@/utils/errors";
import { phonePictures } from "../phone-pictures";

jest.mock("expo-crypto", () => ({ randomUUID: () => "download" }));
jest.mock("expo-image", () => ({
  Image: { loadAsync: jest.fn(), clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() },
}));

const URL = "https://city.test/images/abc.webp";

function serve(body) {
  Image.loadAsync.mockImplementation(async () => {
    if (body !== "picture") throw new Error("cannot decode");
    return { release: jest.fn() };
  });
  return jest.spyOn(File, "downloadFileAsync").mockImplementation(async (_url, file) => {
    file.create();
    await file.write(body);
    return file;
  });
}

afterEach(() => phonePictures.clear());

test("a kept picture is loaded from the phone", async () => {
  serve("picture");
  await phonePictures.keep(URL);
  expect(await new File(phonePictures.uriOf(URL)).text()).toBe("picture");
});

test("a kept picture is not downloaded again", async () => {
  const download = serve("picture");
  await phonePictures.keep(URL);
  await phonePictures.keep(URL);
  expect(download).toHaveBeenCalledTimes(1);
});

test("a Wi-Fi sign-in page is not kept as a picture", async () => {
  serve("<html>Please sign in</html>");
  await expect(phonePictures.keep(URL)).rejects.toThrow(UnreachableError);
  expect(phonePictures.uriOf(URL)).toBe(URL);
});

test("clearing removes the kept pictures and the image cache", async () => {
  serve("picture");
  await phonePictures.keep(URL);
  await phonePictures.clear();
  expect(phonePictures.uriOf(URL)).toBe(URL);
  expect(Image.clearDiskCache).toHaveBeenCalled();
});

async function survivesClearing(...path) {
  new File(Paths.cache, ...path).create({ intermediates: true });
  await phonePictures.clear();
  return new File(Paths.cache, ...path).exists;
}

test("clearing removes a still that a killed app left behind", async () => {
  expect(await survivesClearing("Camera", "still.jpg")).toBe(false);
});

test("clearing leaves the cache files that others hold open", async () => {
  expect(await survivesClearing("http-cache", "journal")).toBe(true);
});

import { screen } from "@testing-library/react-native";
import { happen, press } from "./open-app";
import type { TestPhone } from "./test-phone";

export async function openScanner(button = "Scan a QR code"): Promise<void> {
  await press(button);
  await screen.findByRole("switch", { name: "Torch" });
}

export const scan = (phone: TestPhone, text: string) => happen(() => phone.camera.showCode(text));

import { fireEvent, screen } from "@testing-library/react-native";
import { aCampaign } from "@/test/examples";
import { happen, openApp, press } from "@/test/open-app";
import { phoneInRally } from "@/test/rally";

const fill = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

async function entryFormAsking(...entryFormFields) {
  const phone = phoneInRally({ requiredCheckins: [], entryFormFields });
  await openApp(phone);
  await press(/Stamp rally/);
  await press("Enter the draw");
  return phone;
}

async function reviewOfHanakosEntry() {
  const phone = await entryFormAsking("name");
  await fill("Name", "Hanako");
  await press("Review my entry");
  await screen.findByLabelText("Name, Hanako");
  return phone;
}

async function agreeAndSend() {
  await press(/^I agree/, "checkbox");
  await press("Send my entry");
}

describe("entering a campaign", () => {
  it("shows the answers in their clean form for review", async () => {
    await entryFormAsking("postalCode", "No. 1 walk [any]");
    await fill("Postal code", "〒８３６０００１");
    await fill("No. 1 walk [any]", " The harbour ");

    await press("Review my entry");

    expect(await screen.findByLabelText("Postal code, 836-0001")).toBeOnTheScreen();
    expect(screen.getByLabelText("No. 1 walk [any], The harbour")).toBeOnTheScreen();
  });

  it("puts each error beside its field", async () => {
    await entryFormAsking("name", "phone");
    await fill("Phone number", "090-1234");

    await press("Review my entry");

    expect(await screen.findByHintText("Fill in this field.")).toHaveAccessibleName("Name");
    expect(screen.getByHintText(/has 10 digits/)).toHaveAccessibleName("Phone number");
  });

  it("cannot be sent without consent", async () => {
    await reviewOfHanakosEntry();

    expect(screen.getByRole("button", { name: "Send my entry" })).toBeDisabled();
  });

  it("leaves the receipt number on the campaign's page", async () => {
    await reviewOfHanakosEntry();
    await agreeAndSend();

    await press("Return to the campaign");

    expect(await screen.findByText("You have entered")).toBeOnTheScreen();
    expect(screen.getByText("1234-0001")).toBeOnTheScreen();
  });

  it("needs only consent when the campaign asks nothing", async () => {
    await entryFormAsking();

    await agreeAndSend();

    expect(await screen.findByText("Your entry has been received")).toBeOnTheScreen();
  });

  it("keeps what was typed when the send fails", async () => {
    const phone = await reviewOfHanakosEntry();
    await happen(() => phone.online.set(false));
    await agreeAndSend();
    await screen.findByText("Offline – try again later");
    await press("Close");

    await press("Change my details");

    expect(await screen.findByLabelText("Name")).toHaveDisplayValue("Hanako");
  });

  it("asks only for the new question when staff add one meanwhile", async () => {
    const phone = await reviewOfHanakosEntry();
    phone.server.publish("campaigns", aCampaign({ entryFormFields: ["Age", "name"] }));
    await agreeAndSend();
    await screen.findByText(/^The form has changed/);
    await press("Close");

    await press("Change my details");
    await fill("Age", "70");
    await press("Review my entry");
    await agreeAndSend();

    await screen.findByText("Your entry has been received");
    expect(phone.server.entries).toEqual([{ Age: "70", name: "Hanako" }]);
  });

  it("goes back from the review to the form", async () => {
    await reviewOfHanakosEntry();

    await press("Back");

    expect(await screen.findByLabelText("Name")).toHaveDisplayValue("Hanako");
  });

  it("leaves a typed form only after a question", async () => {
    await entryFormAsking("name");
    await fill("Name", "Hanako");

    await press("Back");
    await press("Discard");

    expect(await screen.findByRole("heading", { name: "Rules" })).toBeOnTheScreen();
  });
});

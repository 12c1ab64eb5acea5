import { appCodeText, textIn, type AppCode, type Campaign, type Spot } from "@machiayumi/contract";
import { useEffect, useState } from "react";
import { useSignal } from "@/hooks/phone/use-signal";
import { createSignal } from "@/utils/signal";
import { phone } from "../../stand-ins/phone";
import { Action, Fold, Note } from "../kit";
import { useCityContent } from "../use-city-content";

/** A code that is held up until the app's scanner has seen it. */
const heldCode = createSignal<string | null>(null);

function CodeAction({ label, code, at }: { label: string; code: AppCode; at?: Spot }) {
  function goAndShow() {
    if (at) phone.location.moveTo(at);
    heldCode.set(appCodeText(code));
  }
  return <Action label={label} onPress={goAndShow} />;
}

function CampaignCodes({ campaign, spots }: { campaign: Campaign; spots: Spot[] }) {
  const code: AppCode = { kind: "campaign", id: campaign.id };
  const stops = campaign.requiredCheckins.flatMap((id) => spots.filter((spot) => spot.id === id));
  return (
    <>
      <Note>{textIn("en", campaign, "title")}</Note>
      {stops.map((spot) => (
        <CodeAction key={spot.id} label={`Check in at ${textIn("en", spot, "name")}`} code={code} at={spot} />
      ))}
      <CodeAction label={`Show ${appCodeText(code)} here`} code={code} />
    </>
  );
}

export function QrControls() {
  const spots = useCityContent("spots");
  const campaigns = useCityContent("campaigns");
  const [list, setList] = useState<AppCode["kind"]>("campaign");
  const held = useSignal(heldCode);
  const isScanning = Boolean(useSignal(phone.camera.running)?.onCode);

  useEffect(() => {
    if (held === null || !isScanning) return;
    phone.camera.showCode(held);
    heldCode.set(null);
  }, [held, isScanning]);

  return (
    <Fold title="QR codes" summary="Collect a stamp, or open a spot">
      <Action label="Campaign codes" active={list === "campaign"} onPress={() => setList("campaign")} />
      <Action label="Spot codes" active={list === "spot"} onPress={() => setList("spot")} />
      <Action label="Show an unrelated code" onPress={() => heldCode.set("https://example.com/menu")} />
      <Note>
        {held ? `Holding up ${held}. Open the app's QR scanner.` : "Each goes to the spot and holds up its code."}
      </Note>
      {list === "campaign"
        ? campaigns.map((campaign) => <CampaignCodes key={campaign.id} campaign={campaign} spots={spots} />)
        : spots.map((spot) => (
            <CodeAction
              key={spot.id}
              label={`Scan ${textIn("en", spot, "name")}`}
              code={{ kind: "spot", id: spot.id }}
              at={spot}
            />
          ))}
    </Fold>
  );
}

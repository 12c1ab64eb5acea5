import { cityDateTimeOf, DAY_MS, HOUR_MS, SECOND_MS } from "@machiayumi/contract";
import { useEffect, useState } from "react";
import { phone } from "../../stand-ins/phone";
import { skipTime } from "../../stand-ins/time";
import { Action, Fold, Note } from "../kit";

const cityTime = () => cityDateTimeOf(phone.clock.now()).replace("T", " ");

export function TimeControls() {
  const [time, setTime] = useState(cityTime);
  useEffect(() => {
    const timer = setInterval(() => setTime(cityTime()), SECOND_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <Fold title="Clock" summary="Skip ahead">
      <Action label="Skip an hour" onPress={() => skipTime(HOUR_MS)} />
      <Action label="Skip a day" onPress={() => skipTime(DAY_MS)} />
      <Note>{time} in the city. The server's clock moves too.</Note>
    </Fold>
  );
}

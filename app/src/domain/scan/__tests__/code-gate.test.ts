import { SECOND_MS } from "@machiayumi/contract";
import { createFakeClock } from "@/test/fakes/clock";
import { createCodeGate } from "../code-gate";

function gateThatAdmitted(text) {
  const clock = createFakeClock(0);
  const gate = createCodeGate(clock);
  gate.admits(text);
  return { clock, gate };
}

describe("the code gate", () => {
  it("holds a second code off until the first has been dealt with", () => {
    const { gate } = gateThatAdmitted("first");
    expect(gate.admits("second")).toBe(false);

    gate.reopen();

    expect(gate.admits("second")).toBe(true);
  });

  it("does not repeat a code that stays in view", () => {
    const { clock, gate } = gateThatAdmitted("sign");
    gate.reopen();

    const answers = Array.from({ length: 10 }, () => {
      clock.advance(SECOND_MS);
      return gate.admits("sign");
    });

    expect(answers).not.toContain(true);
  });

  it("does not repeat a code that came back into view while it was being dealt with", () => {
    const { clock, gate } = gateThatAdmitted("sign");
    clock.advance(5 * SECOND_MS);
    gate.admits("sign");

    gate.reopen();

    expect(gate.admits("sign")).toBe(false);
  });

  it("admits the same code again after it has been out of view", () => {
    const { clock, gate } = gateThatAdmitted("sign");
    gate.reopen();

    clock.advance(2 * SECOND_MS);

    expect(gate.admits("sign")).toBe(true);
  });
});

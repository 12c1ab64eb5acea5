import { renderHook, waitFor } from "@testing-library/react-native";
import { Profiler } from "react";
import { anchorAt } from "@/domain/ar/placement";
import { bearingOf } from "@/domain/ar/pose";
import { SessionContext } from "@/hooks/session/use-session";
import { createTestPhone } from "@/test/test-phone";
import { usePose } from "../use-pose";

test("the pose follows the sensors without rendering React", async () => {
  const phone = createTestPhone();
  const onRender = jest.fn();
  const wrapper = ({ children }) => (
    <SessionContext value={phone}>
      <Profiler id="pose" onRender={onRender}>
        {children}
      </Profiler>
    </SessionContext>
  );
  const { result } = await renderHook(usePose, { wrapper, initialProps: anchorAt(0, 2) });
  onRender.mockClear();

  for (let bearingDeg = 1; bearingDeg <= 30; bearingDeg++) phone.heading.turnTo({ bearingDeg });

  await waitFor(() => expect(bearingOf(result.current.pose.get())).toBeCloseTo(30, 0));
  expect(onRender).not.toHaveBeenCalled();
});

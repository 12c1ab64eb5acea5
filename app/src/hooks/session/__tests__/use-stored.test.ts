import { waitFor } from "@testing-library/react-native";
import { storedValue } from "@/storage/stored-values";
import { happen } from "@/test/open-app";
import { renderInSession } from "@/test/render-in-session";
import { createTestPhone } from "@/test/test-phone";
import { useStored, useStoredValue } from "../use-stored";

const counter = storedValue("counter", 0);

async function showCounter(useCounter = () => useStoredValue(counter)) {
  const phone = createTestPhone();
  const { result, queries } = await renderInSession(phone, useCounter);
  await waitFor(() => expect(result.current).toBe(0));
  return { db: phone.db, result, queries };
}

test("a read of several statements gets through during a backlog of writes", async () => {
  const readTwice = (sql) => counter.get(sql).then(() => counter.get(sql));
  const { db, queries } = await showCounter(() => useStored("stored_values", [], readTwice));
  let readByTheLastWrite;

  await happen(async () => {
    for (let count = 1; count <= 200; count++) await counter.set(db, count);
    readByTheLastWrite = queries.getQueryCache().getAll()[0].state.data;
  });

  expect(readByTheLastWrite).toBeGreaterThan(100);
});

test("the last of many writes is the one shown", async () => {
  const { db, result } = await showCounter();

  await happen(() => Promise.all([1, 2, 3, 4, 5].map((count) => counter.set(db, count))));

  await waitFor(() => expect(result.current).toBe(5));
});

test("a read that fails once is tried again", async () => {
  jest.spyOn(console, "warn").mockImplementation();
  const { db, result } = await showCounter();
  jest.spyOn(db, "read").mockRejectedValueOnce(new Error("disk I/O error"));

  await happen(() => counter.set(db, 1));

  await waitFor(() => expect(result.current).toBe(1));
});

test("a screen keeps what it shows when reading again keeps failing", async () => {
  jest.spyOn(console, "warn").mockImplementation();
  const { db, result, queries } = await showCounter();
  jest.spyOn(db, "read").mockRejectedValue(new Error("disk I/O error"));

  await happen(() => counter.set(db, 1));
  await waitFor(() => expect(queries.isFetching()).toBe(0));
  await happen();

  expect(result.current).toBe(0);
});

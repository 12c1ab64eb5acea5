import { beforeEach } from "vitest";
import { exampleItem } from "../../test/content.ts";
import { signedInEditor } from "../../test/editors.ts";

/** Gives each test a signed-in editor, with short ways to save an example item. Each returns the reply's body. */
export function setUpEditor(backend) {
  const save =
    (published) =>
    async (kind, fields, version = 0) =>
      (await editor.post(`/content/${kind}`, { item: exampleItem(kind, fields), published, version })).json();
  const editor = { publish: save(true), saveUnpublished: save(false) };

  beforeEach(async () => {
    Object.assign(editor, await signedInEditor(backend));
  });
  return editor;
}

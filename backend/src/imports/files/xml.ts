import sax, { type Tag } from "sax";
import { asRefusal } from "../refusal.ts";
import { checkNesting } from "./import-file.ts";

export interface XmlElement {
  /** Without a namespace prefix. */
  tag: string;
  attributes: Partial<Record<string, string>>;
  text: string;
  parent?: XmlElement;
}

/** Visits each element as it closes. No tree is built, and no entity that the file declares is expanded. */
export function visitXml(xml: string, visit: (element: XmlElement) => void): void {
  const open: XmlElement[] = [];
  const parser = sax.parser(true);
  const addText = (text: string) => {
    const element = open.at(-1);
    if (element) element.text += text;
  };

  parser.onopentag = ({ name, attributes }: Tag) => {
    open.push({ tag: name.slice(name.indexOf(":") + 1), attributes, text: "", parent: open.at(-1) });
    checkNesting(open.length);
  };
  parser.ontext = addText;
  parser.oncdata = addText;
  parser.onclosetag = () => {
    const element = open.pop();
    if (element) visit(element);
  };
  parser.onerror = ({ message }) => {
    throw asRefusal(`${message.replace(/\n.*/s, "")} at line ${parser.line + 1}`);
  };
  parser.write(xml).close();
}

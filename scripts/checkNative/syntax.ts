import { globSync, readFileSync } from "node:fs";

import kotlin from "@ast-grep/lang-kotlin";
import swift from "@ast-grep/lang-swift";
import { parse, registerDynamicLanguage, type SgNode } from "@ast-grep/napi";

/** The parser recovers from an error with an ERROR node, or by inserting an empty token. */
function findErrorNodes(node: SgNode): SgNode[] {
  if (node.kind() === "ERROR" || (node.isLeaf() && node.text() === "")) return [node];
  return node.children().flatMap(findErrorNodes);
}

/** Returns the syntax errors of every Swift and Kotlin file under modules/. */
export function checkSyntax(): string[] {
  registerDynamicLanguage({ kotlin, swift });
  const paths = globSync(["modules/*/ios/**/*.swift", "modules/*/android/src/**/*.kt"]);
  if (paths.length === 0) return ["modules/ has no Swift or Kotlin file."];

  return paths.flatMap((path) => {
    const tree = parse(path.endsWith(".swift") ? "swift" : "kotlin", readFileSync(path, "utf8"));
    return findErrorNodes(tree.root()).map(
      (node) => `${path}:${node.range().start.line + 1}: syntax error`,
    );
  });
}

// Parses Swift and Kotlin with no compiler. It finds broken syntax, but not a wrong name or type.
const fs = require("node:fs");

const kotlin = require("@ast-grep/lang-kotlin");
const swift = require("@ast-grep/lang-swift");
const { parse, registerDynamicLanguage } = require("@ast-grep/napi");

registerDynamicLanguage({ kotlin, swift });

/** The ast-grep root node of a .swift or .kt file. */
function parseFile(file) {
  return parseText(file.endsWith(".swift") ? "swift" : "kotlin", fs.readFileSync(file, "utf8"));
}

function parseText(language, text) {
  return parse(language, text).root();
}

/** One line for each place where the parser skipped text, or made up a token to carry on. */
function findSyntaxFaults(node) {
  const { start, end } = node.range();
  if (node.kind() === "ERROR") {
    return [`line ${start.line + 1}: cannot parse ${node.text().split("\n")[0]}`];
  }
  if (node.isLeaf() && start.index === end.index) {
    return [`line ${start.line + 1}: missing ${node.kind()}`];
  }
  return node.children().flatMap(findSyntaxFaults);
}

module.exports = { findSyntaxFaults, parseFile, parseText };

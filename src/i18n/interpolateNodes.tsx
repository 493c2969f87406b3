import { mapValues } from 'es-toolkit';
import { Fragment, type ReactNode } from 'react';

const SEPARATOR = '\u0000';

/** Renders a sentence whose parameters are elements, such as links, in the language's word order. */
export function interpolateNodes<Name extends string>(
  translate: (placeholders: Record<Name, string>) => string,
  nodes: Record<Name, ReactNode>,
): ReactNode {
  const placeholders = mapValues(
    nodes,
    (_, name) => `${SEPARATOR}${name}${SEPARATOR}`,
  );
  // The parts alternate between text and a parameter's name.
  return translate(placeholders)
    .split(SEPARATOR)
    .map((part, index) => (
      <Fragment key={index}>
        {index % 2 === 0 ? part : nodes[part as Name]}
      </Fragment>
    ));
}

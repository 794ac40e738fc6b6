// jCal (RFC 7265) is the array form that ical.js parses to and serializes from. Its dates are ISO strings.

export type JcalProperty = [
  name: string,
  parameters: Record<string, string>,
  type: string,
  ...values: unknown[],
];
export type JcalComponent = [name: string, properties: JcalProperty[], components: JcalComponent[]];

export type RecurrenceRule = {
  freq: string;
  interval?: number;
  bymonth?: number | number[];
  bymonthday?: number | number[];
  count?: number;
  until?: string;
  wkst?: number;
};

/** An import calls this dozens of times for each entry, and a loop is faster than `find` without a JIT. */
function findProperty(component: JcalComponent, name: string): JcalProperty | undefined {
  const properties = component[1];
  for (let index = 0; index < properties.length; index++) {
    if (properties[index]?.[0] === name) {
      return properties[index];
    }
  }
  return undefined;
}

/** Lists the values of every property called `name`. */
export function listValues(component: JcalComponent, name: string): unknown[] {
  if (!findProperty(component, name)) {
    return [];
  }
  return component[1].filter(property => property[0] === name).flatMap(property => property.slice(3));
}

/** Returns the trimmed value of the first property called `name`, or an empty string. */
export function getText(component: JcalComponent, name: string): string {
  const property = findProperty(component, name);
  return property ? String(property[3] ?? '').trim() : '';
}

export function getParameter(component: JcalComponent, name: string, parameter: string): string | undefined {
  return findProperty(component, name)?.[1][parameter];
}

export function listSubcomponents(component: JcalComponent): JcalComponent[] {
  return component[2];
}

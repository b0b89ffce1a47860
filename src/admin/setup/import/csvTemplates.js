// Without it, Excel reads a UTF-8 file in the system's legacy encoding.
const BYTE_ORDER_MARK = '\uFEFF';

export const IMPORT_COLUMNS = {
  areas: ['name', 'floor'],
  staff: ['email', 'name', 'role', 'department', 'skills'],
};

const EXAMPLE_ROWS = {
  areas: ['Ward 3 Corridor,2', 'Main Entrance,Ground'],
  staff: [
    'maya.rao@example.org,Maya Rao,staff,Facilities,"cleaning, maintenance"',
    'omar.haddad@example.org,Omar Haddad,staff,Ward 3,"noise, staff shortage"',
  ],
};

export function buildCsvTemplate(resource) {
  const lines = [IMPORT_COLUMNS[resource].join(','), ...EXAMPLE_ROWS[resource]];
  return `${BYTE_ORDER_MARK}${lines.join('\r\n')}\r\n`;
}

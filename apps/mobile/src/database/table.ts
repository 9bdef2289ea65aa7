import { Model, Q, tableSchema, type ColumnType, type TableSchema } from '@nozbe/watermelondb';

export interface BaseRow {
  /** A UUID from `Services.createUuid`, or an id that the server assigned. */
  id: string;
}

interface FieldDefinition {
  /** A `json` field is stored as a string and cannot be queried. */
  type: ColumnType | 'json';
  isOptional?: boolean;
  isIndexed?: boolean;
}

type FieldName<Row> = keyof Row & string;

/** A WatermelonDB table whose records are read and written as plain objects of type `Row`. */
export interface Table<Row extends BaseRow> {
  schema: TableSchema;
  modelClass: typeof Model;
  where(fieldName: FieldName<Row>, condition: Q.Value | Q.Comparison): Q.Clause;
  sortBy(fieldName: FieldName<Row>, order?: Q.SortOrder): Q.Clause;
  toRow(columnValues: Record<string, unknown>): Row;
  /** Returns the values of `fields`, without `id`, keyed by column name. */
  toColumnValues(fields: Partial<Row>): Record<string, Q.Value>;
}

function toColumnName(fieldName: string): string {
  return fieldName.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

/** The column of each field is the field's name in snake_case. */
export function defineTable<Row extends BaseRow>(
  tableName: string,
  definitions: Record<Exclude<FieldName<Row>, 'id'>, FieldDefinition>,
): Table<Row> {
  const fields = Object.entries<FieldDefinition>(definitions).map(([name, definition]) => ({
    name: name as FieldName<Row>,
    isJson: definition.type === 'json',
    column: {
      ...definition,
      name: toColumnName(name),
      type: definition.type === 'json' ? 'string' : definition.type,
    },
  }));

  return {
    schema: tableSchema({ name: tableName, columns: fields.map(({ column }) => column) }),
    modelClass: class extends Model {
      static override table = tableName;
    },
    where: (fieldName, condition) => Q.where(toColumnName(fieldName), condition),
    sortBy: (fieldName, order = Q.asc) => Q.sortBy(toColumnName(fieldName), order),

    toRow(columnValues) {
      const row: Record<string, unknown> = { id: columnValues.id };
      for (const { name, isJson, column } of fields) {
        const value = columnValues[column.name];
        row[name] = isJson && typeof value === 'string' ? JSON.parse(value) : value;
      }
      return row as Row;
    },

    toColumnValues(values) {
      const columnValues: Record<string, Q.Value> = {};
      for (const { name, isJson, column } of fields) {
        const value = values[name];
        if (value === undefined) continue;
        columnValues[column.name] = isJson ? JSON.stringify(value) : (value as Q.Value);
      }
      return columnValues;
    },
  };
}

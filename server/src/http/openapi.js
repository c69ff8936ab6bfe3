import swagger from '@fastify/swagger';

const KEYWORDS = {
  string: ['minLength', 'maxLength'],
  number: ['minimum', 'maximum'],
  array: ['minItems', 'maxItems'],
};

/** JSON Schema from yup's description of a field. */
function jsonSchemaOf(field) {
  const schema = { type: field.type, ...(field.nullable && { nullable: true }) };
  if (field.oneOf.length > 0) schema.enum = field.oneOf;
  if (field.innerType) schema.items = jsonSchemaOf(field.innerType);
  if (field.fields) {
    const fields = Object.entries(field.fields);
    const required = fields.filter(([, each]) => !each.optional).map(([name]) => name);
    schema.properties = Object.fromEntries(fields.map(([name, each]) => [name, jsonSchemaOf(each)]));
    if (required.length > 0) schema.required = required;
  }
  for (const { name, params } of field.tests) {
    if (name === 'min') schema[KEYWORDS[field.type][0]] = params.min;
    if (name === 'max') schema[KEYWORDS[field.type][1]] = params.max;
    if (name === 'matches') schema.pattern = params.regex.source;
    if (name === 'integer') schema.type = 'integer';
  }
  return schema;
}

const ERROR = {
  description: 'A refusal, with a message that a user can act on',
  type: 'object',
  properties: {
    error: {
      type: 'object',
      required: ['code', 'message'],
      properties: {
        code: { type: 'string' },
        message: { type: 'string' },
        fields: { type: 'object', additionalProperties: { type: 'string' } },
        retry_after_s: { type: 'integer' },
      },
    },
  },
};

function describeRoute({ schema, url, route }) {
  const { access, forms = [], multipart } = route.config ?? {};
  const described = [...forms, ...(multipart ? [['body', multipart]] : [])];
  return {
    url,
    schema: {
      ...schema,
      ...Object.fromEntries(described.map(([part, form]) => [part, jsonSchemaOf(form.describe())])),
      ...(multipart && { consumes: ['multipart/form-data'] }),
      tags: [url.split('/')[1]],
      description: `Access: ${access}.`,
      security: access === 'public' ? [] : [{ token: [] }],
      response: { '2xx': { description: 'Success' }, '4xx': ERROR },
    },
  };
}

/** Serves /openapi.json, made from the schemas that validate requests. Register it before the routes. */
export async function describeApi(app) {
  await app.register(swagger, {
    openapi: {
      info: { title: 'Driver Pre-Start API', version: '1' },
      components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
    },
    transform: describeRoute,
  });
  app.get('/openapi.json', { config: { access: 'public' }, schema: { summary: 'This description' } }, () =>
    app.swagger(),
  );
}

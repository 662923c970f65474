import swagger from "@fastify/swagger";
import type { FastifyInstance, FastifySchema } from "fastify";
import { jsonSchemaTransform } from "fastify-type-provider-zod";
import * as z from "zod";

const problem = z
  .object({
    code: z.string(),
    message: z.string().describe("Fit to show to staff."),
    fields: z.record(z.string(), z.string()).optional().describe("Why, for each field's path."),
  })
  .describe("A refusal or a failure.");

/** As `schema.response` a route's `reply` would be checked on every call, so it is added only here. */
const withReplies: typeof jsonSchemaTransform = (route) => {
  const { reply, ...schema }: FastifySchema & { reply?: z.ZodType } = route.schema ?? {};
  const described = jsonSchemaTransform({ ...route, schema });
  const asJson = (shape: z.ZodType): object =>
    z.toJSONSchema(shape, { io: "input", unrepresentable: "any" });
  const response = {
    200: { description: "Done.", ...(reply && asJson(reply)) },
    default: asJson(problem),
  };
  return { ...described, schema: { ...described.schema, response } };
};

/** Collects the routes that are declared after it into the OpenAPI document. */
export async function describeRoutes(http: FastifyInstance): Promise<void> {
  await http.register(swagger, {
    openapi: {
      openapi: "3.1.0",
      info: {
        title: "Tillhouse API",
        version: "1",
        description:
          "Money is whole pence, rates are per cent and instants are ISO 8601. " +
          "`x-role` is the lowest role that may call a route.",
      },
      components: { securitySchemes: { bearer: { type: "http", scheme: "bearer" } } },
    },
    transform: withReplies,
  });
}

import { z } from "zod";
import { issueMessage } from "@/lib/validation";

// The content security policy forbids the code generation that zod would otherwise try as each schema is built.
z.config({ jitless: true, customError: issueMessage });

CREATE TABLE "sent_alerts" (
	"user_id" uuid NOT NULL,
	"debt" text NOT NULL,
	"kept_until" timestamp with time zone NOT NULL,
	CONSTRAINT "sent_alerts_user_id_debt_pk" PRIMARY KEY("user_id","debt")
);
--> statement-breakpoint
ALTER TABLE "sent_alerts" ADD CONSTRAINT "sent_alerts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;
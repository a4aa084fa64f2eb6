ALTER TABLE "place_words" DROP CONSTRAINT "place_words_pkey";--> statement-breakpoint
CREATE UNIQUE INDEX "place_words_word_index" ON "place_words" USING btree ("word" text_pattern_ops);
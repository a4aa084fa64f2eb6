/* 
    Unfortunately in current drizzle-kit version we can't automatically get name for primary key.
    We are working on making it available!

    Meanwhile you can:
        1. Check pk name in your database, by running
            SELECT constraint_name FROM information_schema.table_constraints
            WHERE table_schema = 'public'
                AND table_name = 'place_words'
                AND constraint_type = 'PRIMARY KEY';
        2. Uncomment code below and paste pk name manually
        
    Hope to release this update as soon as possible
*/

-- ALTER TABLE "place_words" DROP CONSTRAINT "<constraint_name>";--> statement-breakpoint
CREATE UNIQUE INDEX "place_words_word_index" ON "place_words" USING btree ("word" text_pattern_ops);
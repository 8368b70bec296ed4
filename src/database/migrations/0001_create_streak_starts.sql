CREATE TABLE `streak_starts` (
	`date` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
INSERT INTO `streak_starts`
SELECT `date` FROM `records` WHERE `type` = 'logEntry' AND `date` IS NOT NULL
EXCEPT
SELECT date(`date`, '+1 day') FROM `records` WHERE `type` = 'logEntry';

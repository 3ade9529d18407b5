-- Counters need not survive a crash, and a request should not wait for their disk flush.
ALTER TABLE "rate_limits" SET UNLOGGED;

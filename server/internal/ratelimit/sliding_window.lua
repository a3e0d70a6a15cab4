-- KEYS[1] lists the times of the latest admitted requests in milliseconds, newest first.
-- Returns 0 if this request is admitted, else the milliseconds until one will be.
local max_count, period_ms = tonumber(ARGV[1]), tonumber(ARGV[2])

local time = redis.call("TIME")
local now_ms = time[1] * 1000 + math.floor(time[2] / 1000)

local oldest_ms = redis.call("LINDEX", KEYS[1], max_count - 1)
if oldest_ms then
  local retry_after_ms = oldest_ms + period_ms - now_ms
  if retry_after_ms > 0 then
    return retry_after_ms
  end
  redis.call("RPOP", KEYS[1])
end

redis.call("LPUSH", KEYS[1], now_ms)
redis.call("PEXPIRE", KEYS[1], period_ms)
return 0
